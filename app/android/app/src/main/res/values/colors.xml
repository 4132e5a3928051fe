<resources>
  <color name="page">#121212</color>
  <color name="action_text">#409CFF</color>
</resources>
