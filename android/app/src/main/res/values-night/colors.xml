<resources>
    <color name="accent">#93ABFF</color>
    <color name="background">#0D0F14</color>
</resources>
