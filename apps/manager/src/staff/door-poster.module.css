.code {
  width: 11rem;
  height: auto;
  border: 1px solid var(--rule);
}

.poster {
  display: none;
}

@media print {
  .poster {
    display: grid;
    justify-items: center;
    font-size: var(--text-name);
    text-align: center;

    h1 {
      margin: var(--space-xxl) 0;
      font: 600 var(--text-display) var(--serif);
    }

    .code {
      width: 11cm;
    }
  }
}
