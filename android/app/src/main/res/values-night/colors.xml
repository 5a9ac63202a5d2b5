<!-- Generated from the theme tokens by `npm run icons`. -->
<resources>
    <color name="canvas">#0B1029</color>
    <color name="brand">#AFC5FF</color>
</resources>
