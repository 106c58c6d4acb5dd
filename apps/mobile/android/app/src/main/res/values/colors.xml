<resources>
    <color name="accent">#14714B</color>
    <color name="page">#FFFFFF</color>
    <color name="ic_launcher_background">#14714B</color>
    <color name="bootsplash_background">#14714b</color>
</resources>
