<manifest xmlns:android="http://schemas.android.com/apk/res/android"
  xmlns:tools="http://schemas.android.com/tools">
  <uses-permission android:name="android.permission.INTERNET" />
  <uses-permission android:name="android.permission.ACCESS_COARSE_LOCATION" />
  <uses-permission android:name="android.permission.POST_NOTIFICATIONS" />
  <uses-permission android:name="android.permission.SCHEDULE_EXACT_ALARM" />
  <uses-permission android:name="android.permission.CAMERA" />
  <uses-permission android:name="android.permission.USE_BIOMETRIC" />
  <uses-permission android:name="android.permission.VIBRATE" />
  <uses-permission android:name="android.permission.READ_MEDIA_IMAGES" />
  <uses-permission android:name="android.permission.READ_EXTERNAL_STORAGE" android:maxSdkVersion="32" tools:node="replace" />
  <uses-permission android:name="android.permission.WRITE_EXTERNAL_STORAGE" android:maxSdkVersion="28" tools:node="replace" />

  <!-- The permissions above would otherwise make this hardware a requirement. -->
  <uses-feature android:name="android.hardware.camera" android:required="false" />
  <uses-feature android:name="android.hardware.camera.autofocus" android:required="false" />
  <uses-feature android:name="android.hardware.location" android:required="false" />

  <application
    android:name=".MainApplication"
    android:label="@string/app_name"
    android:icon="@mipmap/ic_launcher"
    android:roundIcon="@mipmap/ic_launcher_round"
    android:allowBackup="false"
    android:dataExtractionRules="@xml/data_extraction_rules"
    android:theme="@style/AppTheme"
    android:usesCleartextTraffic="${usesCleartextTraffic}"
    android:supportsRtl="true"
    tools:replace="android:allowBackup">
    <meta-data android:name="com.google.android.geo.API_KEY" android:value="${googleMapsApiKey}" />

    <activity
      android:name=".MainActivity"
      android:label="@string/app_name"
      android:configChanges="keyboard|keyboardHidden|orientation|screenLayout|screenSize|smallestScreenSize|uiMode"
      android:launchMode="singleTask"
      android:windowSoftInputMode="adjustResize"
      android:exported="false"
      android:theme="@style/BootTheme" />

    <!-- One alias per app icon. react-native-change-icon identifies the current icon by the
         launched component, so links must also resolve to the alias. -->
    <activity-alias
      android:name=".MainActivityDefault"
      android:targetActivity=".MainActivity"
      android:enabled="true"
      android:exported="true"
      android:icon="@mipmap/ic_launcher"
      android:roundIcon="@mipmap/ic_launcher_round">
      <intent-filter>
        <action android:name="android.intent.action.MAIN" />
        <category android:name="android.intent.category.LAUNCHER" />
      </intent-filter>
      <intent-filter>
        <action android:name="android.intent.action.VIEW" />
        <category android:name="android.intent.category.DEFAULT" />
        <category android:name="android.intent.category.BROWSABLE" />
        <data android:scheme="nextbell" />
      </intent-filter>
    </activity-alias>
    <activity-alias
      android:name=".MainActivityMidnight"
      android:targetActivity=".MainActivity"
      android:enabled="false"
      android:exported="true"
      android:icon="@mipmap/ic_launcher_midnight"
      android:roundIcon="@mipmap/ic_launcher_midnight">
      <intent-filter>
        <action android:name="android.intent.action.MAIN" />
        <category android:name="android.intent.category.LAUNCHER" />
      </intent-filter>
      <intent-filter>
        <action android:name="android.intent.action.VIEW" />
        <category android:name="android.intent.category.DEFAULT" />
        <category android:name="android.intent.category.BROWSABLE" />
        <data android:scheme="nextbell" />
      </intent-filter>
    </activity-alias>
    <activity-alias
      android:name=".MainActivityViolet"
      android:targetActivity=".MainActivity"
      android:enabled="false"
      android:exported="true"
      android:icon="@mipmap/ic_launcher_violet"
      android:roundIcon="@mipmap/ic_launcher_violet">
      <intent-filter>
        <action android:name="android.intent.action.MAIN" />
        <category android:name="android.intent.category.LAUNCHER" />
      </intent-filter>
      <intent-filter>
        <action android:name="android.intent.action.VIEW" />
        <category android:name="android.intent.category.DEFAULT" />
        <category android:name="android.intent.category.BROWSABLE" />
        <data android:scheme="nextbell" />
      </intent-filter>
    </activity-alias>
    <activity-alias
      android:name=".MainActivitySunset"
      android:targetActivity=".MainActivity"
      android:enabled="false"
      android:exported="true"
      android:icon="@mipmap/ic_launcher_sunset"
      android:roundIcon="@mipmap/ic_launcher_sunset">
      <intent-filter>
        <action android:name="android.intent.action.MAIN" />
        <category android:name="android.intent.category.LAUNCHER" />
      </intent-filter>
      <intent-filter>
        <action android:name="android.intent.action.VIEW" />
        <category android:name="android.intent.category.DEFAULT" />
        <category android:name="android.intent.category.BROWSABLE" />
        <data android:scheme="nextbell" />
      </intent-filter>
    </activity-alias>
  </application>
</manifest>
