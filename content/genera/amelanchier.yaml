scientific_name: Amelanchier
family: Rosaceae
common_names:
  de: Felsenbirne
  en: Juneberries
intro:
  de: >-
    Die meisten dieser früh blühenden Sträucher stammen aus Nordamerika; einige werden wegen ihrer
    Herbstfärbung gepflanzt und verwildern. In Mitteleuropa ist nur eine Art heimisch, die sonnige
    Felshänge bewohnt.
  en: >-
    Most of these early-flowering shrubs come from North America; some are planted for autumn
    colour and run wild. Only one species, a dweller on sunny crags, is native to central Europe.
features:
  - organ: flower
    de: Trauben mit schmalen, weißen Kronblättern
    en: Racemes with narrow white petals
  - organ: fruit
    de: Kleine, blauschwarze Apfelfrüchte an dornenlosen Zweigen
    en: Small, blue-black pomes on thornless twigs
