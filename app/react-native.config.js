// Without Firebase's files, its native modules stay out of the build.
const unlinked = { platforms: { ios: null, android: null } };

module.exports = {
  dependencies: process.env.GOOGLE_SERVICES_JSON
    ? {}
    : { '@react-native-firebase/app': unlinked, '@react-native-firebase/crashlytics': unlinked },
};
