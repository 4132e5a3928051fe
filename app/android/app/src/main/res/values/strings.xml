<resources>
  <string name="app_name">Patient Protocol</string>
</resources>
