import expoConfig from 'eslint-config-expo/flat.js';
import { defineConfig, globalIgnores } from 'eslint/config';
import { readdirSync } from 'node:fs';
import { configs as typescriptConfigs } from 'typescript-eslint';

const TEST_FILES = ['**/*.test.{ts,tsx}'];
const MOBILE_SOURCE = './apps/mobile/src';

/** The layers of the phone app, highest first. A layer imports only from later entries. */
const LAYERS = [
  ['root'],
  ['features'],
  ['components'],
  ['store'],
  ['services', 'database'],
  ['widgets'],
  ['domain', 'theme'],
];

const layerZones = LAYERS.flatMap((layer, index) =>
  layer.map((directory) => ({
    target: `${MOBILE_SOURCE}/${directory}`,
    from: [
      './apps/mobile/app',
      ...LAYERS.slice(0, index)
        .flat()
        .map((higherDirectory) => `${MOBILE_SOURCE}/${higherDirectory}`),
    ],
    message: 'A layer imports only the layers below it; see docs/architecture.md.',
  })),
);

const featureZones = readdirSync(`${MOBILE_SOURCE}/features`).map((feature) => ({
  target: `${MOBILE_SOURCE}/features/${feature}`,
  from: `${MOBILE_SOURCE}/features`,
  except: [feature],
  message: 'A feature imports no other feature. Move shared code to a lower layer.',
}));

const workspaceZones = [
  { target: ['./apps', './packages'], from: ['./dev', './e2e'] },
  { target: './packages', from: './apps' },
  { target: './apps/api', from: './apps/mobile' },
  { target: './apps/mobile', from: './apps/api' },
];

const BARREL_IMPORTS = ['lucide-react-native', 'date-fns', '@expo-google-fonts/inter'].map(
  (name) => ({
    name,
    allowTypeImports: true,
    message: 'Import the single module: Metro bundles everything that a barrel exports.',
  }),
);

export default defineConfig(
  globalIgnores(['**/dist', '**/.expo', 'apps/mobile/{android,ios}', 'dev/mobile/{android,ios}']),
  expoConfig,
  {
    files: ['**/*.{ts,tsx}'],
    rules: {
      ...Object.assign({}, ...typescriptConfigs.strict.map((config) => config.rules)),
      '@typescript-eslint/no-extraneous-class': ['error', { allowWithDecorator: true }],
      '@typescript-eslint/no-restricted-imports': ['error', { paths: BARREL_IMPORTS }],
      // The type checker covers these, and they parse every imported package.
      'import/namespace': 'off',
      'import/default': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      'import/no-restricted-paths': [
        'error',
        { zones: [...layerZones, ...featureZones, ...workspaceZones] },
      ],
    },
  },
  {
    files: ['packages/shared/**/*.ts', 'apps/mobile/src/domain/**/*.ts'],
    ignores: TEST_FILES,
    rules: {
      'no-restricted-imports': [
        'error',
        {
          patterns: [
            { regex: '^(react|expo|node:|axios)', message: 'Rules have no React or I/O.' },
          ],
        },
      ],
      'no-restricted-properties': [
        'error',
        { object: 'Date', property: 'now', message: 'Take the time as a parameter.' },
      ],
    },
  },
  {
    // These files run on Node, where Metro does not inline the environment.
    files: ['{apps/api,dev,e2e}/**'],
    ignores: ['dev/mobile/**'],
    rules: { 'expo/no-env-var-destructuring': 'off' },
  },
  {
    files: ['**/*.js'],
    languageOptions: { globals: { __dirname: 'readonly', jest: 'readonly' } },
  },
  { settings: { 'import/resolver': { typescript: true } } },
);
