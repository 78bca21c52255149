<?xml version="1.0" encoding="utf-8"?>
<LinearLayout xmlns:android="http://schemas.android.com/apk/res/android"
    android:layout_width="match_parent"
    android:layout_height="match_parent"
    android:fitsSystemWindows="true"
    android:orientation="vertical">

    <ScrollView
        android:layout_width="match_parent"
        android:layout_height="0dp"
        android:layout_weight="1">

        <LinearLayout
            android:layout_width="match_parent"
            android:layout_height="wrap_content"
            android:orientation="vertical"
            android:padding="16dp">

            <TextView
                android:id="@+id/configuration_title"
                android:layout_width="wrap_content"
                android:layout_height="wrap_content"
                android:layout_marginTop="8dp"
                android:text="@string/widget_configuration_title"
                android:textColor="@color/text_primary"
                android:textSize="28sp" />

            <TextView
                android:id="@+id/configuration_subtitle"
                android:layout_width="wrap_content"
                android:layout_height="wrap_content"
                android:layout_marginTop="4dp"
                android:text="@string/widget_configuration_subtitle"
                android:textColor="@color/text_secondary"
                android:textSize="15sp" />

            <ImageView
                android:id="@+id/widget_preview"
                android:layout_width="match_parent"
                android:layout_height="158dp"
                android:layout_marginTop="24dp"
                android:background="@drawable/widget_background"
                android:contentDescription="@string/widget_configuration_title"
                android:scaleType="fitCenter" />

            <RadioGroup
                android:id="@+id/mode_group"
                android:layout_width="match_parent"
                android:layout_height="wrap_content"
                android:layout_marginTop="24dp"
                android:background="@drawable/card_background"
                android:clipToOutline="true"
                android:divider="@drawable/row_separator"
                android:orientation="vertical"
                android:showDividers="middle">

                <RadioButton
                    android:id="@+id/mode_day"
                    style="@style/ModeOption"
                    android:text="@string/mode_day" />

                <RadioButton
                    android:id="@+id/mode_week"
                    style="@style/ModeOption"
                    android:text="@string/mode_week" />

                <RadioButton
                    android:id="@+id/mode_month"
                    style="@style/ModeOption"
                    android:text="@string/mode_month" />

                <RadioButton
                    android:id="@+id/mode_year"
                    style="@style/ModeOption"
                    android:text="@string/mode_year" />
            </RadioGroup>
        </LinearLayout>
    </ScrollView>

    <LinearLayout
        android:layout_width="match_parent"
        android:layout_height="wrap_content"
        android:orientation="horizontal"
        android:padding="16dp">

        <Button
            android:id="@+id/cancel_button"
            style="@style/ActionButton"
            android:background="@drawable/secondary_button_background"
            android:text="@string/cancel"
            android:textColor="@color/accent" />

        <Button
            android:id="@+id/save_button"
            style="@style/ActionButton"
            android:layout_marginStart="8dp"
            android:background="@drawable/primary_button_background"
            android:text="@string/save"
            android:textColor="@color/accent_text" />
    </LinearLayout>
</LinearLayout>
