<vector xmlns:android="http://schemas.android.com/apk/res/android"
  android:width="24dp"
  android:height="24dp"
  android:viewportWidth="24"
  android:viewportHeight="24">
  <path
    android:pathData="M12,3 a9,9 0 1,1 0,18 a9,9 0 1,1 0,-18 Z"
    android:strokeColor="#FFFFFF"
    android:strokeWidth="2.2" />
  <path
    android:pathData="M7.9,12.2 L10.8,15.1 L16.1,9.3"
    android:strokeColor="#FFFFFF"
    android:strokeLineCap="round"
    android:strokeLineJoin="round"
    android:strokeWidth="2.2" />
</vector>
