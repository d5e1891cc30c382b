import eslint from '@eslint/js';
import { defineConfig } from 'eslint/config';
import typescriptEslint from 'typescript-eslint';

export default defineConfig(
  { ignores: ['dist'] },
  eslint.configs.recommended,
  typescriptEslint.configs.recommended,
  {
    files: ['src/**/*.ts'],
    extends: [typescriptEslint.configs.recommendedTypeChecked],
    languageOptions: { parserOptions: { projectService: true } },
  },
  { languageOptions: { parserOptions: { tsconfigRootDir: import.meta.dirname } } },
);
