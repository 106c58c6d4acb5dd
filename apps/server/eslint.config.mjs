import js from '@eslint/js';
import { defineConfig } from 'eslint/config';
import typescript from 'typescript-eslint';

export default defineConfig(js.configs.recommended, typescript.configs.strict, {
  files: ['{src,dev,bench}/**/*.ts'],
  languageOptions: {
    parserOptions: { project: 'tsconfig.tools.json', tsconfigRootDir: import.meta.dirname },
  },
  rules: {
    '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
    '@typescript-eslint/no-floating-promises': 'error',
  },
});
