<!-- The same values as src/theme/colors.js. -->
<resources>
    <color name="accent">#D02846</color>
    <color name="background">#FFFFFF</color>
</resources>
