<resources>
  <!-- Always dark, so that the system's date and time dialogs match the screens. -->
  <style name="AppTheme" parent="Theme.AppCompat.NoActionBar">
    <item name="android:editTextBackground">@drawable/rn_edit_text_material</item>
    <item name="android:windowBackground">@color/page</item>
    <item name="colorAccent">@color/action_text</item>
  </style>
  <style name="LaunchTheme" parent="AppTheme">
    <item name="android:windowBackground">@drawable/launch_screen</item>
    <item name="android:statusBarColor">@color/page</item>
    <item name="android:navigationBarColor">@color/page</item>
  </style>
</resources>
