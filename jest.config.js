const esmPackages = 'nanostores|htmlparser2|entities|dom|@kesha-antonov|@legendapp|lucide'
const doubles = '<rootDir>/test/phone/support/doubles'

function project(platform) {
  const preset = require(`jest-expo/${platform}/jest-preset`)
  return {
    preset: `jest-expo/${platform}`,
    roots: ['<rootDir>/test/phone'],
    transform: { '\\.mjs$': preset.transform['\\.[jt]sx?$'] },
    transformIgnorePatterns: preset.transformIgnorePatterns.map((pattern) =>
      pattern.replace('(?!(', `(?!(${esmPackages}|`),
    ),
    moduleNameMapper: {
      '^expo-(audio|crypto|file-system|haptics|network|secure-store|sensors|sqlite|web-browser)$': `${doubles}/$1.ts`,
      '^expo/fetch$': `${doubles}/fetch.ts`,
      '^@/runtime$': '<rootDir>/test/phone/support/runtime.ts',
      '^@/(.*)$': '<rootDir>/src/$1',
      // One file loads much faster than a file per icon.
      '^lucide-react-native$': require.resolve('lucide-react-native'),
      // Metro picks these for socket.io, by its "browser" field.
      '^(\\..*/(?:websocket|polling-xhr|globals))\\.node\\.js$': '$1.js',
    },
    setupFilesAfterEnv: ['<rootDir>/test/phone/support/setup.ts'],
  }
}

// The long limit is for the first test with a screen, which transforms React Native, on a busy machine.
module.exports = { testTimeout: 900_000, maxWorkers: '100%', projects: ['ios', 'android'].map(project) }
