<resources>
    <color name="accent">#56C794</color>
    <color name="page">#141716</color>
</resources>
