module.exports = {
  root: true,
  extends: '@react-native',
  ignorePatterns: ['android', 'ios', 'dist', 'src/data/generated'],
  rules: {
    // A phone crashes on a string outside a text component; a browser does not.
    'react-native/no-raw-text': ['error', { skip: ['Typography', 'JapaneseLabel', 'SvgText'] }],
  },
  overrides: [
    {
      files: ['src/screens/**', 'src/components/**'],
      rules: {
        'no-restricted-properties': ['error', { property: 'goBack', message: 'Call useGoBack.' }],
      },
    },
    {
      files: ['*.ts', '*.tsx', '*.mts'],
      excludedFiles: ['__tests__/**', 'e2e/**'],
      parser: '@typescript-eslint/parser',
      plugins: ['@typescript-eslint'],
      rules: {
        '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
        '@typescript-eslint/no-explicit-any': 'error',
        '@typescript-eslint/no-non-null-assertion': 'error',
      },
    },
  ],
};
