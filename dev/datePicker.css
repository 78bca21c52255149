.date-picker,
.time-picker {
  --accent: light-dark(#0074b0, #2ebdff);
  --secondary: light-dark(#6c6c70, #98989f);
  width: min(100% - 16px, 340px);
  margin: 0 auto 8px;
  color: light-dark(#1c1c1e, #f5f5f7);
  font: 19px Inter-Regular;

  button {
    padding: 0;
    border: 0;
    background: none;
    color: inherit;
    font: inherit;
    cursor: pointer;
  }
}

.date-picker {
  .month {
    display: flex;
    align-items: center;
    padding-inline-start: 8px;
    font: 17px Inter-SemiBold;

    span {
      flex: 1;
    }
  }

  .days {
    display: grid;
    grid-template-columns: repeat(7, 1fr);
    justify-items: center;
    gap: 4px 0;

    span {
      color: var(--secondary);
      font: 12px Inter-SemiBold;
      text-transform: uppercase;
    }

    button {
      width: 38px;
      height: 38px;
      border-radius: 50%;
    }

    [aria-pressed='true'] {
      background: var(--accent);
      color: light-dark(#fff, #00212f);
      font-family: Inter-SemiBold;
    }
  }
}

/* Rows are WHEEL_ROW_HEIGHT high. */
.time-picker {
  position: relative;
  display: flex;
  justify-content: center;
  font-size: 21px;

  &::before {
    content: '';
    position: absolute;
    inset: 72px 8px;
    border-radius: 8px;
    background: light-dark(#f2f2f6, #3a3a3c);
  }

  > div {
    display: grid;
    grid-auto-rows: 36px;
    box-sizing: border-box;
    width: 84px;
    height: 180px;
    padding-block: 72px;
    overflow-y: auto;
    scroll-snap-type: y mandatory;
    mask: linear-gradient(#0002, #000 40% 60%, #0002);
  }

  button {
    scroll-snap-align: center;
  }
}
