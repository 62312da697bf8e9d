// The app's own configuration, with its pictures found from this folder, plus the web.
const { expo } = JSON.parse(
  JSON.stringify(require('../../mobile/app.json')).replaceAll('./assets/', '../../mobile/assets/'),
);

module.exports = {
  ...expo,
  platforms: [...expo.platforms, 'web'],
  ios: { ...expo.ios, bundleIdentifier: `${expo.ios.bundleIdentifier}.dev` },
  android: { ...expo.android, package: `${expo.android.package}.dev` },
  web: { favicon: '../../mobile/assets/images/mark.png' },
};
