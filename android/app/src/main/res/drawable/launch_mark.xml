<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="288dp"
    android:height="288dp"
    android:viewportWidth="100"
    android:viewportHeight="100">
    <group
        android:pivotX="50"
        android:pivotY="50"
        android:scaleX="0.417"
        android:scaleY="0.417">
        <path
            android:fillColor="#ff6a00"
            android:fillType="evenOdd"
            android:pathData="M50 95C32 95 18 81 18 63C18 50 23 41 29 33C30 37 33 39 36 40C35 25 44 12 58 5C56 16 61 23 68 31C75 39 82 49 82 63C82 81 68 95 50 95ZM47 65a3 3 0 1 0 6 0a3 3 0 1 0 -6 0ZM43.5 49a6.5 6.5 0 1 0 13 0a6.5 6.5 0 1 0 -13 0ZM58.75 60a6.5 6.5 0 1 0 13 0a6.5 6.5 0 1 0 -13 0ZM53 78a6.5 6.5 0 1 0 13 0a6.5 6.5 0 1 0 -13 0ZM34 78a6.5 6.5 0 1 0 13 0a6.5 6.5 0 1 0 -13 0ZM28.25 60a6.5 6.5 0 1 0 13 0a6.5 6.5 0 1 0 -13 0Z" />
    </group>
</vector>
