scientific_name: Cynosurus
family: Poaceae
common_names:
  de: Kammgräser
  en: Dog's-tails
intro:
  de: >-
    Kleine, vorwiegend mediterrane Gattung mit zweierlei Ährchen in einem einseitigen Blütenstand.
    Bei uns ist eine ausdauernde Weideart verbreitet; das einjährige, lang begrannte Igel-Kammgras
    tritt nur in warmen Lagen auf.
  en: >-
    A small, mainly Mediterranean genus with two kinds of spikelet in a one-sided head. One perennial
    pasture species is widespread here; the annual, long-awned Rough Dog's-tail occurs only in
    warm places.
features:
  - organ: flower
    de: Sterile, kammförmige Ährchen decken die fruchtbaren
    en: Sterile, comb-like spikelets cover the fertile ones
  - organ: flower
    de: Ährenrispe dicht und einseitswendig
    en: Spike-like panicle dense and one-sided
