<adaptive-icon xmlns:android="http://schemas.android.com/apk/res/android">
    <background android:drawable="@color/orange" />
    <foreground android:drawable="@drawable/ic_vial" />
</adaptive-icon>
