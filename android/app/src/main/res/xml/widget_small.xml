<?xml version="1.0" encoding="utf-8"?>
<!--
    Launchers also apply the minimum height to their short landscape rows, so more than 110dp would
    take a third row. computeTextHeightScale keeps text at 9 dp down to that height.
-->
<appwidget-provider xmlns:android="http://schemas.android.com/apk/res/android"
    android:configure="app.meander.widget.WidgetConfigurationActivity"
    android:description="@string/widget_small_description"
    android:initialKeyguardLayout="@layout/widget"
    android:initialLayout="@layout/widget"
    android:minWidth="130dp"
    android:minHeight="110dp"
    android:minResizeWidth="130dp"
    android:minResizeHeight="110dp"
    android:previewImage="@drawable/widget_preview_small"
    android:resizeMode="horizontal|vertical"
    android:targetCellWidth="2"
    android:targetCellHeight="2"
    android:updatePeriodMillis="1800000"
    android:widgetCategory="home_screen|keyguard"
    android:widgetFeatures="reconfigurable|configuration_optional" />
