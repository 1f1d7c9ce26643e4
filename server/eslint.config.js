import eslint from '@eslint/js';
import {defineConfig} from 'eslint/config';
import typescriptEslint from 'typescript-eslint';

const developmentImports = {
  regex: '^(\\.\\./)+(dev|test|benchmark)/',
  message: 'src/ must not import development code.',
};
const foreignQueryImports = {
  regex: '^\\.\\./(?!\\.\\./)[^/]+/.*([qQ]ueries|[rR]outes)\\.ts$',
  message: "A module calls another module's service, not its queries or routes.",
};
const restrictImports = (files, ...patterns) => ({
  files,
  rules: {'no-restricted-imports': ['error', {patterns: [developmentImports, ...patterns]}]},
});

export default defineConfig(
  {ignores: ['dist']},
  eslint.configs.recommended,
  typescriptEslint.configs.strict,
  {
    rules: {
      '@typescript-eslint/no-unused-vars': [
        'error',
        {ignoreRestSiblings: true, argsIgnorePattern: '^_'},
      ],
    },
  },
  restrictImports(['src/**']),
  restrictImports(['src/modules/*/**'], foreignQueryImports),
  restrictImports(['src/modules/*/*[rR]outes.ts', 'src/backoffice/**'], {
    regex: '^(\\./|.*/modules/|\\.\\./).*([qQ]ueries|tables)\\.ts$',
    message: 'Routes call services.',
  }),
  restrictImports(['src/modules/*/*[qQ]ueries.ts', 'src/modules/*/tables.ts'], {
    regex: '([sS]ervice|[rR]outes)\\.ts$',
    message: 'Queries and tables must not import the layers above them.',
  }),
);
