<resources>
    <color name="app_background">#08080A</color>
    <color name="app_accent">#FF6B66</color>
</resources>
