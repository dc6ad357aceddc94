<resources>
  <color name="windowBackground">#17110E</color>
  <color name="colorPrimary">#F2937C</color>
</resources>
