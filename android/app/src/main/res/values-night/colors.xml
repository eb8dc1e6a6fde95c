<resources>
    <color name="window_background">#0D0F14</color>
</resources>
