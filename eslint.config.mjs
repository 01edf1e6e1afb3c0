import js from '@eslint/js'
import reactHooks from 'eslint-plugin-react-hooks'
import tseslint from 'typescript-eslint'

const missingOnHermes = ['toSorted', 'toReversed', 'toSpliced', 'findLastIndex'].map((property) => ({
  property,
  message: 'Not on every Hermes that the app runs on.',
}))

export default tseslint.config(
  { ignores: ['dist', 'ios', 'android', '.expo', 'test-results'] },
  js.configs.recommended,
  tseslint.configs.recommended,
  {
    rules: {
      eqeqeq: ['error', 'always', { null: 'ignore' }],
      '@typescript-eslint/consistent-type-imports': ['error', { disallowTypeAnnotations: false }],
      '@typescript-eslint/no-unused-vars': ['error', { ignoreRestSiblings: true, argsIgnorePattern: '^_' }],
    },
  },
  {
    files: ['**/*.{js,cjs,mjs}'],
    rules: { 'no-undef': 'off', '@typescript-eslint/no-require-imports': 'off' },
  },
  { files: ['src/**/*.{ts,tsx}'], ...reactHooks.configs.flat.recommended },
  {
    files: ['src/**/*.{ts,tsx}'],
    ignores: ['**/*.test.*', '**/*.web.*'],
    rules: {
      'no-console': 'error',
      'no-restricted-properties': [
        'error',
        ...missingOnHermes,
        ...['Segmenter', 'RelativeTimeFormat', 'ListFormat', 'DurationFormat', 'DisplayNames'].map(
          (property) => ({ object: 'Intl', property, message: 'Hermes lacks it.' }),
        ),
      ],
    },
  },
  {
    files: ['src/core/**/*.ts'],
    ignores: ['**/*.test.ts'],
    rules: {
      'no-restricted-globals': [
        'error',
        ...['setTimeout', 'setInterval', 'fetch', 'performance'].map((name) => ({
          name,
          message: 'Use the scheduler or a port: timers stop on a locked phone, and tests own the clock.',
        })),
      ],
    },
  },
  {
    files: ['src/{app,features,components,hooks}/**/*.{ts,tsx}'],
    rules: {
      'no-restricted-imports': [
        'error',
        {
          name: 'react-native',
          importNames: ['Platform'],
          message: 'Platform checks belong in platform and ui.',
        },
      ],
      'no-restricted-syntax': [
        'error',
        {
          selector: 'MemberExpression[property.name=/^(isDesktop|platform)$/]',
          message: 'Ask the host what it can do, not which it is.',
        },
        { selector: 'JSXText[value=/\\p{L}/u]', message: 'Visible text goes through t().' },
        {
          selector: 'Literal[value=/^(#[0-9a-f]{3,8}|rgba?\\(.*)$/i]',
          message: 'Colours come from the theme.',
        },
      ],
    },
  },
)
