<?xml version="1.0" encoding="utf-8"?>
<!--
    Launchers also apply the minimum height to their short landscape rows, so more than 110dp would
    take a third row. computeTextHeightScale keeps text at 9 dp down to that height.
-->
<appwidget-provider xmlns:android="http://schemas.android.com/apk/res/android"
    android:configure="app.meander.widget.WidgetConfigurationActivity"
    android:description="@string/widget_large_description"
    android:initialKeyguardLayout="@layout/widget"
    android:initialLayout="@layout/widget"
    android:minWidth="277dp"
    android:minHeight="250dp"
    android:minResizeWidth="277dp"
    android:minResizeHeight="110dp"
    android:previewImage="@drawable/widget_preview_large"
    android:resizeMode="horizontal|vertical"
    android:targetCellWidth="4"
    android:targetCellHeight="4"
    android:updatePeriodMillis="1800000"
    android:widgetCategory="home_screen|keyguard"
    android:widgetFeatures="reconfigurable|configuration_optional" />
