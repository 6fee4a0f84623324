<shape xmlns:android="http://schemas.android.com/apk/res/android">
    <gradient android:angle="315" android:startColor="#C2410C" android:endColor="#9D174D" />
</shape>
