<resources>
    <color name="bootsplash_background">#08080A</color>
    <color name="app_background">#F6F4F0</color>
    <color name="app_accent">#B3161C</color>
</resources>
