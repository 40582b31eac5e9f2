<!-- The same values as src/theme/colors.js. -->
<resources>
    <color name="accent">#FF8095</color>
    <color name="background">#161418</color>
</resources>
