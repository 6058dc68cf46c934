<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="108dp" android:height="108dp" android:viewportWidth="108" android:viewportHeight="108">
    <group android:translateX="22" android:translateY="22">
        <path android:fillColor="#2B2B2B" android:pathData="M19.5 11h25a2.5 2.5 0 0 1 2.5 2.5v4a2.5 2.5 0 0 1 -2.5 2.5h-25a2.5 2.5 0 0 1 -2.5 -2.5v-4a2.5 2.5 0 0 1 2.5 -2.5z" />
        <path android:fillColor="#FFFFFF" android:pathData="M20 22h24v26a5 5 0 0 1 -5 5H25a5 5 0 0 1 -5 -5z" />
        <path android:fillColor="#2B2B2B" android:pathData="M25 30h2v15h-2zM29 30h4v15h-4zM35 30h1.5v15H35zM38 30h1.5v15H38z" />
    </group>
</vector>
