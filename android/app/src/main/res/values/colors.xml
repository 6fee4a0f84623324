<resources>
    <color name="bootsplash_background">#047857</color>
</resources>
