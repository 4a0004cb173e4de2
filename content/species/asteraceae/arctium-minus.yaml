id: 62
scientific_name: Arctium minus
author: (Hill) Bernh.
synonyms: [Lappa minor]
common_names:
  de: Kleine Klette
  de_ch: Kleine Klette
  en: Lesser Burdock
levels: [BRONZE, SILVER]
height_cm: [50, 130]
flowering_months: [7, 9]
red_list:
  ch: LC
  de: '*'
origin:
  ch: I
  de: I
is_toxic: false
key_features:
  - organ: flower
    de: Hakige Köpfe 1,5–2,5 cm, kurz gestielt, traubig
    en: Hooked heads 1.5–2.5 cm, short-stalked, in racemes
  - organ: leaf
    de: Stiel der Grundblätter hohl
    en: Stalks of basal leaves hollow
morphology:
  de: >-
    An den schräg aufrechten Ästen reihen sich kurz gestielte bis fast sitzende Köpfe von nur
    etwa 2 cm Breite. Die hakige Hülle ist jung etwas spinnwebig, oft rötlich überlaufen und wird
    von den rosa bis purpurnen Blüten überragt. Die großen, breit eiförmigen Grundblätter sind
    unterseits graugrün und haben hohle Stiele.
  en: >-
    Short-stalked or nearly sessile heads only about 2 cm wide line the ascending branches. The
    hooked involucre is slightly cobwebby when young, often flushed red, and is overtopped by
    the pink to purple florets. The large, broadly ovate basal leaves are grey-green beneath and
    have hollow stalks.
facts:
  de: >-
    Klein sind nur die Köpfe, die Pflanze selbst kann brusthoch werden. Im ersten Jahr bildet
    sie eine rhabarberähnliche Rosette, im zweiten blüht sie und stirbt. Die dürren Stängel verteilen
    ihre Kletten den ganzen Winter.
  en: >-
    Only the heads are small; the plant itself may grow chest high. It makes a rhubarb-like rosette
    in its first year, then flowers and dies in the second. The dead stems hand out burs all winter.
traits:
  plant_group: [herb]
  growth_form: [upright]
  life_span: [biennial]
  underground_organ: [taproot]
  runners: [none]
  scent: [none]
  milky_sap: [none]
  armature: [none]
  flower_color: [purple, pink]
  flower_shape: [composite_head]
  flower_shade: [bright]
  flower_size: [10_to_20_mm, 20_to_40_mm]
  inflorescence: [raceme]
  inflorescence_outline: [spray]
  inflorescence_size: [over_10_cm]
  flower_count: [6_to_20, over_20]
  flower_orientation: [upright]
  flower_sex: [bisexual]
  head_florets: [tubular_only]
  involucre_rows: [overlapping]
  involucre_tips: [hooked]
  involucre_hairs: [woolly]
  receptacle_scales: [present]
  leaf_arrangement: [alternate]
  leaf_shape: [heart, ovate]
  leaf_division: [simple]
  foliage_type: [rhubarb_like]
  leaf_margin: [entire, wavy]
  leaf_length: [over_15_cm]
  leaf_tip: [rounded, pointed]
  leaf_base: [heart]
  leaf_attachment: [stalked]
  leaf_venation: [pinnate]
  leaf_hairs: [sparse]
  leaf_color: [green]
  leaf_underside: [white_hairy]
  leaf_texture: [soft]
  basal_rosette: [present]
  stipules: [none]
  stem_section: [ridged]
  stem_hairs: [felted]
  stem_branching: [above]
  stem_leafiness: [leafy]
  fruit_type: [achene]
  fruit_shape: [elongated]
  fruit_appendage: [hooks]
  pappus: [scales]
  habitat: [ruderal]
  altitude: [colline, montane]
  soil_moisture: [fresh]
  soil_reaction: [neutral]
  light: [sun]
