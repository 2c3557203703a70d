<manifest xmlns:android="http://schemas.android.com/apk/res/android"
    xmlns:tools="http://schemas.android.com/tools">

    <!-- Notifee asks for it. Without it, nothing in the app can open a connection. -->
    <uses-permission android:name="android.permission.INTERNET" tools:node="remove" />
</manifest>
