<!-- Generated from the theme tokens by `npm run icons`. -->
<resources>
    <color name="canvas">#F2F4FD</color>
    <color name="brand">#2451C6</color>
</resources>
