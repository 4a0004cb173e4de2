scientific_name: Comarum
family: Rosaceae
common_names:
  de: Blutauge
  en: Marsh cinquefoils
intro:
  de: >-
    Die in den Mooren der ganzen Nordhalbkugel verbreitete Gattung wird oft zu den Fingerkräutern
    gestellt. Nach ihrer Abstammung steht sie aber den Erdbeeren näher, woran auch der anschwellende
    Fruchtboden erinnert.
  en: >-
    Found in mires throughout the northern hemisphere, this genus is often included in the cinquefoils.
    By descent, however, it is closer to the strawberries, as its swelling receptacle suggests.
features:
  - organ: flower
    de: Kelch und die kürzere Krone dunkelpurpurn
    en: Sepals and the shorter petals dark purple
  - organ: fruit
    de: Nüsschen auf schwammigem Fruchtboden
    en: Achenes on a spongy receptacle
