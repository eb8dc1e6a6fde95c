<resources>
    <color name="primary">#1463F3</color>
    <color name="window_background">#F4F6FA</color>
</resources>
