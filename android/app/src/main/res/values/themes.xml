<?xml version="1.0" encoding="utf-8"?>
<resources>

    <style name="Theme.Meander" parent="Theme.AppCompat.DayNight.NoActionBar">
        <item name="colorAccent">@color/accent</item>
        <item name="colorPrimary">@color/accent</item>
        <!-- Text fields sit in cards and have no underline. -->
        <item name="android:editTextBackground">@android:color/transparent</item>
        <item name="android:windowBackground">@color/background</item>
        <item name="android:windowLightStatusBar">@bool/is_light_theme</item>
    </style>

    <style name="Theme.Meander.Grouped">
        <item name="android:windowBackground">@color/grouped_background</item>
    </style>

    <style name="Theme.Meander.Launch" parent="Theme.SplashScreen">
        <item name="postSplashScreenTheme">@style/Theme.Meander</item>
        <item name="windowSplashScreenAnimatedIcon">@drawable/launch_mark</item>
        <item name="windowSplashScreenBackground">@color/background</item>
    </style>
</resources>
