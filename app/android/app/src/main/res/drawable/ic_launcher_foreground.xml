<vector xmlns:android="http://schemas.android.com/apk/res/android"
  android:width="108dp"
  android:height="108dp"
  android:viewportWidth="108"
  android:viewportHeight="108">
  <path
    android:pathData="M54,31 a23,23 0 1,1 0,46 a23,23 0 1,1 0,-46 Z"
    android:strokeColor="#0072EF"
    android:strokeWidth="6" />
  <path
    android:pathData="M43.5,54.5 L51,62 L64.5,47"
    android:strokeColor="#FFFFFF"
    android:strokeLineCap="round"
    android:strokeLineJoin="round"
    android:strokeWidth="6" />
</vector>
