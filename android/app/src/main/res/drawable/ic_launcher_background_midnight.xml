<shape xmlns:android="http://schemas.android.com/apk/res/android">
    <gradient android:angle="315" android:startColor="#1F2937" android:endColor="#0B0F14" />
</shape>
