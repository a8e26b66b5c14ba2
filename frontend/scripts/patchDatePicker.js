// react-native-date-picker 5.0.13 names an iOS module provider that it does not implement. The code
// that React Native generates from that entry crashes the app at launch, so each install removes it.
const fs = require('node:fs');

let file;
try {
  file = require.resolve('react-native-date-picker/package.json');
} catch {
  // An install of the server alone has no app dependencies.
  process.exit(0);
}
const manifest = JSON.parse(fs.readFileSync(file, 'utf8'));
delete manifest.codegenConfig.ios.modulesProvider;
fs.writeFileSync(file, `${JSON.stringify(manifest, null, 2)}\n`);
