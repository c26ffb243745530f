// Usage: node verifyAutolinking.mjs <output of `react-native config`>
import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';

const { project, dependencies } = JSON.parse(
  readFileSync(process.argv[2], 'utf8'),
);
const libraries = Object.values(dependencies);

function listUnlinkedLibraries(platform) {
  return libraries
    .filter(library => !library.platforms[platform])
    .map(library => library.name);
}

assert.equal(project.android.applicationId, 'com.tabard.agent');
assert.match(project.ios.xcodeProject.name, /^Tabard\./);
// mobile/react-native.config.js excludes react-native-maps on Android, where it needs a Google API key.
assert.deepEqual(listUnlinkedLibraries('android'), ['react-native-maps']);
assert.deepEqual(listUnlinkedLibraries('ios'), []);
console.log(`Autolinking: ${libraries.length} native libraries`);
