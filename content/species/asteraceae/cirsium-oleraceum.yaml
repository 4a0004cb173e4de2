id: 194
scientific_name: Cirsium oleraceum
author: (L.) Scop.
synonyms: []
common_names:
  de: Kohl-Kratzdistel
  de_ch: Kohldistel
  en: Cabbage Thistle
levels: [L2, L3, BRONZE, SILVER]
height_cm: [50, 150]
flowering_months: [6, 9]
red_list:
  ch: LC
  de: '*'
origin:
  ch: I
  de: I
is_toxic: false
key_features:
  - organ: flower
    de: Blassgelbe Köpfe zwischen bleichen, eiförmigen Hochblättern
    en: Pale yellow heads among pallid, ovate leafy bracts
  - organ: leaf
    de: Blätter weich, hellgrün, kaum stechend
    en: Leaves soft, light green, scarcely prickly
morphology:
  de: >-
    Der hohle, fast kahle Stängel ist entfernt beblättert und nicht geflügelt. Die weichen, borstig
    bewimperten Blätter sind unten meist fiederteilig, oben ungeteilt und herzförmig umfassend.
    Zwei bis sechs gelblich weiße Köpfe drängen sich an der Spitze, umhüllt und überragt von großen,
    bleich gelbgrünen, ungeteilten Hochblättern.
  en: >-
    The hollow, almost hairless stem is sparsely leafy and unwinged. The soft, bristle-edged leaves
    are usually deeply lobed below, undivided and clasping with a heart-shaped base above. Two
    to six yellowish-white heads crowd at the tip, wrapped and overtopped by large, pallid yellow-green,
    undivided leafy bracts.
facts:
  de: >-
    Sie gibt den Kohldistelwiesen den Namen, gedüngten Feuchtwiesen auf basenreichen Böden, und
    blüht dort vor allem nach dem ersten Schnitt. Die bleichen Hochblätter erinnern an einen sich
    öffnenden Kohlkopf.
  en: >-
    It lends its name to a type of manured wet meadow on base-rich soil, where it flowers mainly
    after the first cut. The pallid bracts resemble a cabbage beginning to open.
traits:
  plant_group: [herb]
  growth_form: [upright]
  life_span: [perennial]
  underground_organ: [rhizome]
  runners: [none]
  scent: [none]
  milky_sap: [none]
  armature: [spiny_leaves]
  flower_color: [yellow, white]
  flower_shape: [composite_head]
  flower_shade: [pale]
  flower_size: [20_to_40_mm]
  inflorescence: [head]
  inflorescence_outline: [bunch, ball]
  inflorescence_size: [3_to_10_cm]
  flower_count: [2_to_5]
  flower_orientation: [upright]
  flower_sex: [bisexual]
  head_florets: [tubular_only]
  involucre_rows: [overlapping]
  involucre_tips: [spiny]
  involucre_hairs: [woolly]
  receptacle_scales: [present]
  leaf_arrangement: [alternate]
  leaf_shape: [ovate, elliptic]
  leaf_division: [pinnately_lobed, simple]
  foliage_type: [thistle_like]
  leaf_margin: [spiny]
  leaf_length: [over_15_cm, 5_to_15_cm]
  leaf_tip: [pointed]
  leaf_base: [heart]
  leaf_attachment: [clasping]
  leaf_venation: [pinnate]
  leaf_hairs: [hairless]
  leaf_color: [green, yellow_green]
  leaf_underside: [green]
  leaf_texture: [soft]
  basal_rosette: [present]
  stipules: [none]
  stem_section: [ridged]
  stem_hairs: [hairless]
  stem_branching: [unbranched, above]
  stem_leafiness: [leafy]
  fruit_type: [achene]
  fruit_shape: [elongated]
  fruit_appendage: [hair_tuft]
  pappus: [feathery]
  habitat: [wetland, tall_herbs]
  altitude: [colline, montane]
  soil_moisture: [damp, wet]
  soil_reaction: [neutral, calcareous]
  light: [sun, half_shade]
