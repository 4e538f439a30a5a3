const path = require("node:path");

/** Name prefixes of the packages that ship only ES modules, Flow or JSX. */
const TRANSFORMED_PACKAGES = [
  "@?react-native",
  "@?expo",
  "@react-navigation",
  "@shopify/flash-list",
  "lucide-react-native",
  "standard-navigation",
];

function createProject(platform) {
  const babelOptions = {
    configFile: path.join(__dirname, "babel.config.js"),
    caller: { name: "metro", bundler: "metro", platform },
  };
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    rootDir: path.dirname(__dirname),
    roots: ["<rootDir>/test/mobile"],
    testMatch: ["**/*.test.ts?(x)"],
    resolver: "react-native-worklets/jest/resolver",
    moduleNameMapper: { "^@/(.*)$": "<rootDir>/mobile/src/$1" },
    transform: {
      "\\.[jt]sx?$": ["babel-jest", babelOptions],
      "\\.mjs$": ["babel-jest", babelOptions],
    },
    transformIgnorePatterns: [`/node_modules/(?!${TRANSFORMED_PACKAGES.join("|")})`],
    setupFilesAfterEnv: ["<rootDir>/test/mobile/support/setup.ts"],
  };
}

module.exports = {
  projects: ["ios", "android"].map(createProject),
  maxWorkers: 2,
  // On an empty Babel cache, the first render also compiles React Native's lazily loaded modules.
  testTimeout: 240_000,
};
