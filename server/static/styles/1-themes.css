/* A palette per category. `backdrop` shows around the page on a wide screen. */

:root {
  --sans-font: Quicksand, 'Gothic A1', system-ui, sans-serif;
  --display-font: var(--sans-font);
  /* In px, so that a large browser font leaves the width to the text. */
  --gutter: 20px;
  --card-padding: 18px;

  --backdrop: #f3ebe7;
  --background: #fffaf7;
  --card: #fff;
  --surface: #f8f2ef;
  --section: var(--surface);
  --border: #eae2df;
  --field-border: #988b88;
  --text: #1e1514;
  --muted-text: #6a5e5c;
  --primary: #5d0201;
  --on-primary: #fff;
  --tint: #fbece9;
  --accent: #9c4a42;
  --success: #0a704e;
  --success-tint: #e7f6ef;
  --warning: #855200;
  --warning-tint: #fdf3df;
  --danger: #b8241a;
  --danger-tint: #fdecea;
}

[data-theme='wedding'],
[data-theme='funeral'] {
  --display-font: 'Gowun Batang', serif;
}

[data-theme='funeral'] {
  --backdrop: #e3e3e1;
  --background: #f5f5f3;
  --surface: #f1f1ef;
  --section: #ededeb;
  --border: #e0e0de;
  --field-border: #8b8c8f;
  --text: #1b1c1f;
  --muted-text: #5b5d62;
  --primary: #26282b;
  --tint: #e7e7e5;
  --accent: #5b5d62;
  --success: var(--text);
  --success-tint: var(--tint);
}

[data-theme='birthday'] {
  --backdrop: #fde9c8;
  --background: #fffaf0;
  --surface: #fdf4e3;
  --border: #f1e3c9;
  --primary: #a3350f;
  --tint: #ffedcc;
  --accent: #a3350f;
}

[data-theme='meetup'] {
  --backdrop: #eadff0;
  --background: #fcf8fd;
  --surface: #f6f0f8;
  --border: #e8deec;
  --primary: #57244f;
  --tint: #f3e5f2;
  --accent: #8a3a5c;
}

[data-theme='appointment'] {
  --backdrop: #dbece4;
  --background: #f7fbf9;
  --surface: #eef6f2;
  --border: #dae8e1;
  --primary: #1d4f46;
  --tint: #dff0e8;
  --accent: #276b5e;
}

[data-theme='school'] {
  --backdrop: #dce9f8;
  --background: #f7faff;
  --surface: #eff4fb;
  --border: #dce5f1;
  --primary: #1f4b87;
  --tint: #e1edfc;
  --accent: #2a5a9c;
}

[data-theme='other'] {
  --backdrop: #efe6d3;
  --background: #fdfaf2;
  --surface: #f7f2e6;
  --border: #e9e1ce;
  --primary: #324a70;
  --tint: #f6ebcd;
  --accent: #8a1c18;
}

@media (max-width: 22rem) {
  :root {
    --gutter: 14px;
  }
}

@media (prefers-color-scheme: dark) {
  :root {
    --backdrop: #0b0909;
    --background: #151010;
    --card: #211a19;
    --surface: #2e2524;
    --section: #ffffff06;
    --border: #382e2c;
    --field-border: #80726f;
    --text: #f7f0ee;
    --muted-text: #bcaeab;
    --primary: #f2b5ac;
    --on-primary: #1e1514;
    --tint: #3a1e1b;
    --accent: var(--primary);
    --success: #62d2a6;
    --success-tint: #15322a;
    --warning: #f0bf66;
    --warning-tint: #382b12;
    --danger: #ff9187;
    --danger-tint: #421c19;
  }

  [data-theme='funeral'],
  [data-theme='meetup'],
  [data-theme='appointment'],
  [data-theme='school'] {
    --backdrop: #0a0a0b;
    --background: #141517;
    --card: #1e1f22;
    --surface: #2a2c30;
    --border: #333539;
    --field-border: #77797e;
    --text: #f1f1f0;
    --muted-text: #b0b2b6;
  }

  [data-theme='funeral'] {
    --primary: #e3e3e1;
    --tint: #2a2c30;
    --success: var(--text);
    --success-tint: var(--tint);
  }

  [data-theme='birthday'],
  [data-theme='other'] {
    --primary: #f7cb84;
    --tint: #392914;
  }

  [data-theme='meetup'] {
    --primary: #e9b6df;
    --tint: #352036;
  }

  [data-theme='appointment'] {
    --primary: #9fd6c3;
    --tint: #18312b;
  }

  [data-theme='school'] {
    --primary: #a9cbf7;
    --tint: #1a2b43;
  }
}
