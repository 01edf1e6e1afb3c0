<manifest xmlns:android="http://schemas.android.com/apk/res/android">
  <application>
    <meta-data
      android:name="com.google.android.gms.car.application"
      android:resource="@xml/automotive_app_desc" />
    <!-- With one of Media3's actions here, a headset's Play would come to this service and not to expo-audio's. -->
    <service
      android:name="app.audiobookclient.carscreen.CarService"
      android:exported="true">
      <intent-filter>
        <action android:name="android.media.browse.MediaBrowserService" />
      </intent-filter>
      <intent-filter>
        <action android:name="android.media.action.MEDIA_PLAY_FROM_SEARCH" />
      </intent-filter>
    </service>
  </application>
</manifest>
