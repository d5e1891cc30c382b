module.exports = {
  presets: ['babel-preset-expo'],
  // Drizzle's migrations import their .sql files as strings.
  plugins: [['inline-import', { extensions: ['.sql'] }]],
};
