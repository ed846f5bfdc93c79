import expo from 'eslint-config-expo/flat.js';
import { defineConfig, globalIgnores } from 'eslint/config';
import typescript from 'typescript-eslint';

const tooling = {
  regex: '^(\\.\\./)+(dev|test|bench|scripts)/|^@haulgate/dev',
  message: 'Product code never imports dev, test, bench or scripts.',
};

/** Imports run one way: each layer names what it may not import. */
const layer = (files, regex) => ({
  files,
  rules: {
    'no-restricted-imports': [
      'error',
      {
        patterns: [
          tooling,
          ...(regex ? [{ regex, message: 'Imports run one way: see docs/architecture.md.' }] : []),
        ],
      },
    ],
  },
});

const notOnHermes = ['toSorted', 'formatToParts', 'isWellFormed', 'groupBy'].map((property) => ({
  property,
  message: 'Hermes may lack it, and no browser test would show that.',
}));
const vendorPush = ['getExpoPushTokenAsync', 'getDevicePushTokenAsync', 'pushManager'].map(
  (property) => ({
    property,
    message: 'Push goes through no vendor.',
  }),
);

export default defineConfig(
  globalIgnores([
    '**/dist',
    '**/.expo',
    '.test-builds',
    'test-results',
    'mobile/ios',
    'mobile/android',
  ]),
  expo,
  {
    // The type checker does these better, and in a fraction of the time.
    rules: Object.fromEntries(
      ['namespace', 'no-unresolved', 'no-named-as-default', 'no-named-as-default-member'].map(
        (rule) => [`import/${rule}`, 'off'],
      ),
    ),
  },
  {
    files: ['{domain,backend,mobile,push,dev,scripts,bench}/**/*.{ts,tsx}'],
    extends: [typescript.configs.recommendedTypeChecked],
    languageOptions: {
      parserOptions: { project: ['tsconfig.json', '{mobile,dev,push,push/worker}/tsconfig.json'] },
    },
  },
  { files: ['mobile/metro.config.js'], languageOptions: { globals: { __dirname: 'readonly' } } },
  // Playwright reads a fixture's needs from its first parameter, which may be none.
  { files: ['test/e2e/**'], rules: { 'no-empty-pattern': 'off' } },
  layer(['{backend,mobile,push}/**']),
  layer(['domain/**'], '^(?!zod$|\\.)'),
  layer(['backend/src/routes/**'], '/(repositories|database)/|^(kysely|pg)$'),
  layer(['backend/src/services/**'], '/(routes|middlewares|realtime)/|^(fastify|kysely|pg)$'),
  layer(['backend/src/{repositories,database}/**'], '/(services|routes)/'),
  layer(['mobile/src/screens/**'], '/api/(client|send|server)$|^axios$|async-storage'),
  layer(['mobile/src/features/**'], '/screens/'),
  layer(
    ['mobile/src/{api,components,format,hooks,services,store,theme}/**'],
    '/(screens|features)/',
  ),
  {
    files: ['{domain,mobile,push}/**'],
    rules: {
      'no-restricted-properties': [
        'error',
        { object: 'Intl', allowProperties: ['Collator', 'DateTimeFormat', 'NumberFormat'] },
        ...notOnHermes,
        ...vendorPush,
      ],
    },
  },
);
