scientific_name: Hordeum
family: Poaceae
common_names:
  de: Gersten
  en: Barleys
intro:
  de: >-
    Lang begrannte Ährengräser, zu denen eines der ältesten Getreide und mehrere Wildgräser der
    Wegränder und Salzwiesen gehören. Bei den Wildarten zerbricht die reife Ähre, bei der Kulturgerste
    bleibt sie ganz.
  en: >-
    Long-awned, spike-bearing grasses that include one of the oldest cereals and several wild
    species of waysides and salt meadows. In the wild species the ripe ear shatters; in cultivated
    barley it stays whole.
features:
  - organ: flower
    de: Je drei einblütige Ährchen auf einem Absatz der Ähre
    en: Three one-flowered spikelets at each joint of the spike
  - organ: flower
    de: Hüllspelzen grannenartig schmal
    en: Glumes narrow and awn-like
