<manifest xmlns:android="http://schemas.android.com/apk/res/android"
    xmlns:tools="http://schemas.android.com/tools">

    <!-- Added by react-native-file-access, for downloads that the app never makes. -->
    <uses-permission android:name="android.permission.ACCESS_NETWORK_STATE" tools:node="remove" />
    <!-- Keeps the app offline whatever a library's own dependencies ask for. -->
    <uses-permission android:name="android.permission.INTERNET" tools:node="remove" />
</manifest>
