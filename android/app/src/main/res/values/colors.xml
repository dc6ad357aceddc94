<resources>
  <color name="windowBackground">#FBF6EE</color>
  <color name="iconBackground">#A8322D</color>
  <color name="colorPrimary">#A8322D</color>
  <color name="bootsplash_background">#a8322d</color>
</resources>
