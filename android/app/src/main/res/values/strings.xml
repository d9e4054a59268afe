<resources>
    <string name="app_name">Reelember</string>
</resources>
