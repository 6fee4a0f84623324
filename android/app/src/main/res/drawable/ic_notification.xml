<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="24dp" android:height="24dp"
    android:viewportWidth="108" android:viewportHeight="108">
    <group android:pivotX="54" android:pivotY="54" android:rotation="-18"
        android:scaleX="1.4" android:scaleY="1.4">
        <path android:fillColor="#FFFFFF" android:pathData="M54 22a5 5 0 0 1 5 5v1c9 2 15 10 15 20v9c0 5 3 8 6 12c2 3 0 6-3 6H31c-3 0-5-3-3-6c3-4 6-7 6-12v-9c0-10 6-18 15-20v-1a5 5 0 0 1 5-5zM45 79h18a9 8 0 0 1-18 0z" />
    </group>
</vector>
