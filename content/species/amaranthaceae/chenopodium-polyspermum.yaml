id: 188
scientific_name: Chenopodium polyspermum
author: L.
synonyms: [Lipandra polysperma]
common_names:
  de: Vielsamiger Gänsefuß
  de_ch: Vielsamiger Gänsefuss
  en: Many-seeded Goosefoot
levels: [SILVER]
height_cm: [15, 60]
flowering_months: [7, 9]
red_list:
  ch: LC
  de: '*'
origin:
  ch: A
  de: I
is_toxic: true
warning:
  de: Wegen seines Oxalsäure- und Saponingehalts als schwach giftig geführt.
  en: Listed as mildly poisonous for its oxalic acid and saponin content.
key_features:
  - organ: leaf
    de: Blätter eiförmig, ganzrandig, unbemehlt, oft rot gerandet
    en: Leaves ovate, entire, not mealy, often red-edged
  - organ: fruit
    de: Früchte dunkel, in der offenen Blütenhülle sichtbar
    en: Fruits dark, visible within the open perianth
morphology:
  de: >-
    Kahles, nicht bemehltes und oft rot überlaufenes Kraut mit vierkantigem, ausgebreitet ästigem
    Stängel. Die dünnen Blätter sind eiförmig bis elliptisch und völlig ganzrandig. Fast aus jeder
    Blattachsel entspringen lockere Blütenstände mit winzigen grünen Blüten. Die Hüllblätter bleiben
    zur Reife offen und geben die glänzend braunschwarzen Früchtchen frei.
  en: >-
    A hairless herb, not mealy and often flushed red, with a square stem and spreading branches.
    The thin leaves are ovate to elliptic and quite entire. Loose clusters of tiny green flowers
    spring from almost every leaf axil. The tepals stay open at maturity, exposing the glossy
    brown-black fruits.
facts:
  de: >-
    «Vielsamig» wirkt er, weil man jede einzelne Frucht sieht; tatsächlich enthält jede nur einen
    Samen. Er stammt von schlammigen Flussufern und zeigt in Gärten und Äckern feuchten, nährstoffreichen
    Lehm an.
  en: >-
    It looks 'many-seeded' because every fruit is on view, though each holds just one seed. Originally
    a plant of muddy riverbanks, it indicates moist, fertile loam in gardens and fields.
traits:
  plant_group: [herb]
  growth_form: [ascending, upright]
  life_span: [annual]
  underground_organ: [taproot]
  runners: [none]
  scent: [none]
  milky_sap: [none]
  armature: [none]
  flower_color: [green]
  flower_shape: [inconspicuous]
  flower_size: [under_5_mm]
  inflorescence: [axillary, panicle]
  inflorescence_outline: [along_stem, candle]
  inflorescence_size: [3_to_10_cm]
  flower_count: [over_20]
  stamen_count: [five]
  flower_sex: [bisexual]
  leaf_arrangement: [alternate]
  leaf_shape: [ovate, elliptic]
  leaf_division: [simple]
  foliage_type: [oval]
  leaf_margin: [entire]
  leaf_length: [2_to_5_cm, 5_to_15_cm]
  leaf_tip: [rounded, pointed]
  leaf_base: [tapering]
  leaf_attachment: [stalked]
  leaf_venation: [pinnate]
  leaf_hairs: [hairless]
  leaf_color: [green]
  leaf_underside: [green]
  leaf_texture: [soft]
  basal_rosette: [absent]
  stipules: [none]
  stem_section: [square]
  stem_hairs: [hairless]
  stem_branching: [from_base]
  stem_leafiness: [leafy]
  fruit_type: [nut]
  fruit_shape: [flat, round]
  fruit_appendage: [none]
  habitat: [arable, ruderal, water]
  altitude: [colline, montane]
  soil_moisture: [fresh, damp]
  soil_reaction: [neutral]
  light: [sun]
