<resources>
    <!-- These repeat src/theme/tokens.ts for what Android draws outside React Native. -->
    <color name="brand">#1344FF</color>
    <color name="accent">#1344FF</color>
    <color name="background">#F1F3F5</color>
</resources>
