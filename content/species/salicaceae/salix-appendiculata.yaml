id: 639
scientific_name: Salix appendiculata
author: Vill.
synonyms: [Salix grandifolia]
common_names:
  de: Großblättrige Weide
  de_ch: Grossblättrige Weide
  en: Large-leaved Willow
levels: [L3]
height_cm: [100, 600]
flowering_months: [4, 6]
red_list:
  ch: LC
  de: '*'
origin:
  ch: I
  de: I
is_toxic: false
key_features:
  - organ: leaf
    de: Blätter lang verkehrt eiförmig, runzelig, über zwölf Nervenpaare
    en: Leaves long-obovate, wrinkled, with over twelve vein pairs
  - organ: leaf
    de: Große, nierenförmige Nebenblätter
    en: Large, kidney-shaped stipules
morphology:
  de: >-
    Der Strauch oder kleine Baum hat bis fünfzehn Zentimeter lange Blätter, die über der Mitte
    am breitesten sind und keilig zulaufen. Ihr dichtes Nervennetz ist oben eingesenkt und tritt
    auf der locker behaarten Unterseite stark hervor. Die Kätzchen erscheinen kurz vor oder mit
    dem Laub. Das Holz zeigt nur undeutliche Striemen.
  en: >-
    This shrub or small tree has leaves up to fifteen centimetres long, broadest above the middle
    and tapering to the base. Their dense network of veins is sunken above and stands out strongly
    on the loosely hairy underside. The catkins appear shortly before or with the foliage. The
    wood shows only faint ridges.
facts:
  de: >-
    Die auch Schlucht-Weide genannte Art löst die Sal-Weide in luftfeuchten Berglagen ab. In Lawinenrunsen
    biegt sie sich unter dem Schnee, ohne zu brechen. Appendiculata, mit Anhängseln, meint die
    auffälligen Nebenblätter.
  en: >-
    It takes over from Goat Willow in humid mountain sites. In avalanche gullies it bends beneath
    the snow without breaking. Appendiculata, with appendages, refers to the conspicuous stipules.
traits:
  plant_group: [woody]
  growth_form: [shrub]
  scent: [none]
  milky_sap: [none]
  armature: [none]
  flower_color: [yellow, green]
  flower_shape: [inconspicuous]
  flower_size: [under_5_mm]
  inflorescence: [catkin]
  inflorescence_outline: [candle, ball]
  inflorescence_size: [under_3_cm]
  flower_count: [over_20]
  stamen_count: [one_to_three]
  flower_sex: [dioecious]
  flowering_stage: [with_leaves, before_leaves]
  leaf_arrangement: [alternate]
  leaf_shape: [obovate]
  leaf_division: [simple]
  foliage_type: [oval]
  leaf_margin: [crenate, serrate]
  leaf_length: [5_to_15_cm]
  leaf_tip: [pointed]
  leaf_base: [tapering]
  leaf_attachment: [stalked]
  leaf_venation: [pinnate]
  leaf_hairs: [sparse]
  leaf_color: [green]
  leaf_underside: [blue_green]
  leaf_texture: [wrinkled]
  stipules: [leaf_like]
  leaf_persistence: [deciduous]
  stem_hairs: [spreading, hairless]
  bark: [smooth]
  bud_color: [brown, red]
  fruit_type: [capsule]
  fruit_shape: [elongated]
  fruit_appendage: [hair_tuft]
  habitat: [tall_herbs, forest_edge]
  altitude: [montane, subalpine]
  soil_moisture: [fresh, damp]
  soil_reaction: [calcareous, neutral]
  light: [half_shade, sun]
