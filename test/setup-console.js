const { format } = require('node:util');

// A warning or an error on the console fails the test, unless the test mocks the console itself.
let messages = [];

for (const level of ['warn', 'error']) {
  console[level] = (...values) => messages.push(`console.${level}: ${format(...values)}`);
}

afterEach(() => {
  const output = messages.join('\n');
  messages = [];
  if (output !== '') {
    throw new Error(`Unexpected console output:\n${output}`);
  }
});
