const withAndroidFile = require("./withAndroidFile");

// Only a development build uses the network, to load its code. The camera needs storage only
// below Android 10 (API 29). A release's manifest outranks the main one and the libraries'.
const manifest = `<manifest xmlns:android="http://schemas.android.com/apk/res/android"
  xmlns:tools="http://schemas.android.com/tools">
  <uses-permission android:name="android.permission.INTERNET" tools:node="remove" />
  <uses-permission android:name="android.permission.WRITE_EXTERNAL_STORAGE"
    android:maxSdkVersion="28" tools:replace="android:maxSdkVersion" />
</manifest>
`;

module.exports = config => withAndroidFile(config, "release/AndroidManifest.xml", manifest);
